import { routeNameSchema } from './routeSchema';

it('removes stray whitespace from a route name', () => {
  expect(routeNameSchema.parse('  Crew \t bases\n')).toBe('Crew bases');
});
