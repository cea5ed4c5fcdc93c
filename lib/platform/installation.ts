/** The stores install and update the phone app, so there is nothing to do here. */
export const keepInstalled = (): void => undefined;
