import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useGetBlockedQuery } from '@/api/friends';
import { QueryState } from '@/components/shell/QueryState';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { PersonRow } from './PersonRow';
import { usePersonActions } from './usePersonActions';

export function BlockedScreen() {
  const { t } = useTranslation();
  const blocked = useGetBlockedQuery();
  const { unblock } = usePersonActions();

  return (
    <Screen header={<BackHeader title={t('friends.blocked.title')} fallback="/profile" />}>
      <QueryState query={blocked} skeleton={<SkeletonRows count={2} leading="avatar" />}>
        {(people) =>
          people.length === 0 ? (
            <EmptyState
              icon={ShieldCheck}
              title={t('friends.blocked.emptyTitle')}
              text={t('friends.blocked.emptyText')}
            />
          ) : (
            <>
              <Text color="softInk">{t('friends.blocked.text')}</Text>
              <RowGroup>
                {people.map((person) => (
                  <PersonRow
                    key={person.id}
                    person={person}
                    trailing={
                      <Button
                        vanishes
                        compact
                        variant="secondary"
                        label={t('friends.person.unblock')}
                        aria-label={t('friends.person.unblockName', { name: person.displayName })}
                        onPress={() => unblock(person)}
                      />
                    }
                  />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
