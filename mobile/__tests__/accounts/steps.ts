export const bodiesOf = ({ server }, route) => server.requestsTo(route).map(({ body }) => body);

export function accountRoutes(user) {
  let saved = user;
  return { 'GET /me': () => saved, 'PATCH /me': ({ body }) => (saved = { ...saved, ...body }) };
}
