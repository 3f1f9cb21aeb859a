// The project targets Node 24. These two built-ins let the dev server, and every test that does not use
// fast-check, load on Node 20.

Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};

Array.fromAsync ??= async (iterable) => {
  const items = [];
  for await (const item of iterable) items.push(item);
  return items;
};
