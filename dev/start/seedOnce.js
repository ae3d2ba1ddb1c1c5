import { SetupError } from "@morselway/server/errors";
import { listExtracts } from "@morselway/server/streets/dataFolder";
import { importTown, seedTown } from "../seed/seedTown.js";
import { TOWN } from "../town/town.js";

const TOWN_FILE = new RegExp(
  `${TOWN.name.replaceAll(" ", "-")}[^/]*\\.osm$`,
  "i",
);

export const seedOnce = async (context, print) => {
  const { hasTown, hasUsers } = await context.db.row(
    "select exists (select from cities where name = $1) as has_town, exists (select from users) as has_users",
    [TOWN.name],
  );
  if (!hasUsers) {
    print(`Building ${TOWN.name}, the demo town…`);
    return seedTown(context);
  }
  if (!hasTown) {
    throw new SetupError(
      "This database has accounts of its own, so the demo town and test logins stay out of it.\nPut another database's name at the end of DATABASE_URL, and it will be created.",
    );
  }
  // A fresh clone meets the database of an earlier one, but not its street data.
  const extracts = await listExtracts(context.settings.DATA_DIR);
  if (!extracts.some((file) => TOWN_FILE.test(file))) await importTown(context);
};
