// The project targets Node 24. Expo's dev server and our tests use two built-ins that Node 20 lacks.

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
