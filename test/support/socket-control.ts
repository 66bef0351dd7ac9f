/** Lets a test cut the app's socket while HTTP keeps working. */
export async function createSocketControl(context) {
  let connections = [];
  let reconnectionGate = Promise.resolve();
  let openGate = () => {};

  await context.routeWebSocket(/\/socket\.io\//, async (client) => {
    await reconnectionGate;
    connections.push(client, client.connectToServer());
  });

  return {
    /** Closes the socket and holds reconnection attempts until `restoreSocket` is called. */
    async cutSocket() {
      reconnectionGate = new Promise((resolve) => {
        openGate = resolve;
      });
      await Promise.all(connections.map((connection) => connection.close()));
      connections = [];
    },
    restoreSocket: () => openGate(),
  };
}
