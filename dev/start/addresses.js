import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";
import { SetupError } from "@morselway/server/errors";

const USUAL_PORTS = { server: 3000, app: 8081 };
const VIRTUAL_INTERFACE =
  /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun|tailscale)/;

/** This machine's address on the network that a phone is likeliest to share with it. */
export const lanAddress = (interfaces = networkInterfaces()) => {
  const found = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(
      ({ family, internal, address }) =>
        family === "IPv4" && !internal && !address.startsWith("169.254."),
    );
  if (found) return found.address;
  throw new SetupError(
    "This machine seems to be on no network. Join the phone's Wi-Fi, or name the address:\n  HOST=192.168.1.20 npm run dev -- --phone",
  );
};

const isTakenOn = async (host, port) => {
  const probe = createServer().listen({ host, port });
  try {
    await once(probe, "listening");
    await once(probe.close(), "close");
    return false;
  } catch ({ code }) {
    return code === "EADDRINUSE";
  }
};

// macOS lets a program listen on every address beside one that listens on loopback alone.
const isTaken = async (port) =>
  (await isTakenOn("127.0.0.1", port)) ||
  (await isTakenOn("::1", port)) ||
  isTakenOn(undefined, port);

const freePortFrom = async (port) =>
  (await isTaken(port)) ? freePortFrom(port + 1) : port;

const serverPort = async (asked) => {
  if (!asked) return freePortFrom(USUAL_PORTS.server);
  const port = Number(asked);
  if (!(Number.isInteger(port) && port > 0 && port < 65_535)) {
    throw new SetupError("PORT must be a port number, such as 3000.");
  }
  if (await isTaken(port)) {
    throw new SetupError(
      `Port ${port} is in use. Set another PORT, or none to take a free one.`,
    );
  }
  return port;
};

/** Where everything listens (`host`), how it is reached (`publicHost`), and on which ports. */
export const chooseAddresses = async ({ HOST, PORT }, { phone }) => {
  const server = await serverPort(PORT);
  const ports = {
    server,
    tools: await freePortFrom(server + 1),
    app: await freePortFrom(USUAL_PORTS.app),
  };
  while (ports.app === ports.server || ports.app === ports.tools)
    ports.app = await freePortFrom(ports.app + 1);
  if (!phone) return { host: "127.0.0.1", publicHost: "localhost", ports };

  const isNamed = HOST && !/^(127\.|0\.0\.0\.0|localhost|::)/.test(HOST);
  return { host: "0.0.0.0", publicHost: isNamed ? HOST : lanAddress(), ports };
};
