import { townNamed } from '@debei/core/region/towns';
import { expect, type Locator, type Page } from '@playwright/test';

/** The fields of a member who lives in that town. */
export function livingIn(name: string) {
  const { lat, lng } = townNamed(name)!;
  return { homeTown: name, homeLat: lat, homeLng: lng };
}

/** The options of a browser that may tell its position. */
export const locatedAt = (latitude: number, longitude: number) => ({
  geolocation: { latitude, longitude },
  permissions: ['geolocation'],
});

const visible = (testId: string) => (scope: Page | Locator) =>
  scope.getByTestId(testId).filter({ visible: true });
export const eventRows = visible('event-row');
export const placeRows = visible('place-row');
export const recommendedCards = visible('recommended-card');

/** In the order that the eye sees, which a list's absolute positions decide. */
const textsInOrder = (cards: Locator) =>
  cards.evaluateAll((nodes) =>
    nodes
      .map((node) => ({ text: node.textContent, box: node.getBoundingClientRect() }))
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ text }) => text),
  );

export const expectTitles = (cards: Locator, titles: string[]) =>
  expect
    .poll(() => textsInOrder(cards))
    .toEqual(titles.map((title) => expect.stringContaining(title)));
