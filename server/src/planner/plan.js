import { THEMES } from "@morselway/rules/routes/themes";
import { formatMinutes } from "@morselway/rules/venues/clock";
