import '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Stores the query's data on the device, so that it is readable offline and after a cold start. */
      isPersisted?: boolean;
    };
  }
}
