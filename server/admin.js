import { parseArgs } from "node:util";
import { openContext } from "./src/context.js";
import { SetupError } from "./src/errors.js";
import { mergeFeatures } from "./src/features.js";
import { runProgram } from "./src/program.js";
import { readAdminSettings } from "./src/settings.js";

const commands = mergeFeatures((feature) => feature.commands);

const usageOf = (...listed) =>
  ["Usage:", ...listed.map(({ usage }) => `  npm run admin -- ${usage}`)].join(
    "\n",
  );

const readArguments = (command, args) => {
  try {
    const { values, positionals } = parseArgs({
      args,
      options: command.options,
      allowPositionals: true,
    });
    if (positionals.length > 1)
      throw new Error(
        `Unexpected "${positionals[1]}". Quote a value that has spaces.`,
      );
    return command.input.parse({
      ...values,
      [command.positional]: positionals[0],
    });
  } catch (error) {
    throw new SetupError(
      `${(error.issues?.[0] ?? error).message}\n${usageOf(command)}`,
    );
  }
};

await runProgram(async (environment) => {
  const [name, ...args] = process.argv.slice(2);
  if (!Object.hasOwn(commands, name))
    throw new SetupError(usageOf(...Object.values(commands)));

  const input = readArguments(commands[name], args);
  const context = await openContext({
    settings: readAdminSettings(environment),
  });
  try {
    await commands[name].run(context, input, console.log);
  } finally {
    await context.close();
  }
});
