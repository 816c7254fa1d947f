import { chatAmong, say } from '../support/chat';
import { expect, expectAccessible, shown, test } from './fixtures';
import { bubble, expectMessages } from './steps/chat';
import { button, tab } from './steps/controls';

test('a member reports, and a curator dismisses, removes, suspends and lifts', async ({
  server,
  open,
}) => {
  const [troll, mara] = [await server.member('Troll'), await server.member('Mara')];
  const event = await chatAmong(server, troll, [mara]);
  await say(troll, event, 'Hello', 'Send me money');
  const page = await open('/u/troll', { as: mara });

  async function report(what: string, reason: string, note = '') {
    await button(page, `Report ${what}`).click();
    await page.getByRole('radio', { name: reason }).click();
    await page.getByRole('textbox', { name: 'What should we know?' }).fill(note);
    if (what === 'event') await expectAccessible(page);
    await button(page, 'Send report').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(shown(page, 'Our team will look at it')).toBeVisible();
  }
  await report('person', 'Something else');
  await page.goto(event.path);
  await report('event', 'False or misleading');
  await page.goto(`${event.path}/chat`);
  await bubble(page, 'Send me money').getByTestId('message-text').click({ delay: 700 });
  await report('message', 'Spam or scam', 'He asks everyone');

  const desk = await open('/curator', { as: await server.curator() });
  await tab(desk, 'Reports, 3 wait for you').click();
  const about = (text: string) => desk.getByTestId('report-case').filter({ hasText: text });
  await expect(about('Send me money')).toContainText('He asks everyone');
  await expectAccessible(desk);
  await button(about('Indoor football'), 'Dismiss').click();
  await button(desk.getByRole('dialog'), 'Dismiss').click();
  await expect(about('Indoor football')).toBeHidden();

  const trolls = await open('/profile', { as: troll });
  await expect(shown(trolls, '@troll')).toBeVisible();
  await button(about('Send me money'), 'Take action').click();
  await desk.getByRole('checkbox', { name: 'Remove the message' }).click();
  await desk.getByRole('checkbox', { name: 'Suspend Troll' }).click();
  await button(desk, 'Confirm').click();
  await expectMessages(page, []);
  await expect(trolls).toHaveURL(/sign-in/);

  await button(desk, 'Suspended accounts').click();
  await button(desk, 'Lift: Troll').click();
  await button(desk, 'Lift suspension').click();
  await expect(shown(desk, 'Nobody is suspended')).toBeVisible();
  await expectMessages(page, ['Hello']);
});
