/** Lets a test cut the app's socket while HTTP keeps working. */
export async function createSocketControl(context) {
  let connections = [];
  let isBlocked = false;

  await context.routeWebSocket(/\/socket\.io\//, (client) => {
    if (isBlocked) return client.close();
    connections.push(client, client.connectToServer());
  });

  return {
    /** Closes the socket and refuses reconnections until `restoreSocket` is called. */
    async cutSocket() {
      isBlocked = true;
      await Promise.all(connections.map((connection) => connection.close()));
      connections = [];
    },
    restoreSocket() {
      isBlocked = false;
    },
  };
}
