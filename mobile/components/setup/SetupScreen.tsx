import { useGetGroupsQuery } from '@/api/groups';
import { useUpdateMeMutation } from '@/api/me';
import { useKept } from '@/hooks/useKept';
import { useWrite } from '@/hooks/useWrite';
import { useAppSelector } from '@/store/hooks';
import { InterestsStep } from './InterestsStep';
import { LocationStep } from './LocationStep';
import { NameStep } from './NameStep';
import { NotificationsStep } from './NotificationsStep';

const STEPS = [NameStep, InterestsStep, LocationStep, NotificationsStep];

export function SetupScreen() {
  const [number = 1, setNumber] = useKept<number>('setup.step');
  const destination = useAppSelector(({ session }) => session.destination);
  const { data: groups } = useGetGroupsQuery(undefined, {
    skip: !destination?.startsWith('/groups/'),
  });
  const [updateMe, { isLoading }] = useUpdateMeMutation();
  const write = useWrite();
  const finish = (): void => void write(() => updateMe({ setupDone: true }));
  const Step = STEPS[number - 1] ?? NameStep;
  const isLast = number === STEPS.length;

  return (
    <Step
      number={number}
      total={STEPS.length}
      finishing={isLoading}
      onNext={isLast ? finish : () => setNumber(number + 1)}
      onBack={number > 1 ? () => setNumber(number - 1) : undefined}
      onShortcut={destination && !isLast ? finish : undefined}
      isGuest={/^\/events\/(?!new)/.test(destination ?? '')}
      joinedGroup={groups?.find(({ id }) => destination === `/groups/${id}`)?.name}
    />
  );
}
