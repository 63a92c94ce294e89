import { createCampus } from '@/test/fixtures/campus';
import { pressButton } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

test('a press on the earlier of two phones throws instead of doing nothing', async () => {
  const campus = await createCampus();
  const earlierPhone = await launchApp(campus);
  await earlierPhone.screen.findByRole('button', { name: 'Sign in' });
  await launchApp(campus);

  await expect(pressButton('Sign in', earlierPhone.screen)).rejects.toThrow(
    'scope is not on the last phone to start',
  );
});
