import { chunksOf } from '@debei/core/collections';
import { LIMITS } from '@debei/core/limits';
import type { BulkAction, DeskEvent } from '@debei/core/schemas/desk';
import Ban from 'lucide-react-native/icons/ban';
import MapPin from 'lucide-react-native/icons/map-pin';
import Merge from 'lucide-react-native/icons/merge';
import Shapes from 'lucide-react-native/icons/shapes';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChangeEventsMutation } from '@/api/sources';
import { Chip } from '@/components/ui/Chip';
import { useConfirm } from '@/components/ui/Confirm';
import { IconButton } from '@/components/ui/IconButton';
import { SideScroller } from '@/components/ui/SideScroller';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { useWrite } from '@/hooks/useWrite';
import { space } from '@/theme/tokens';
import { OptionSheet, PlaceSheet, useCategoryOptions } from '../PickSheets';

type Choice<Action = BulkAction> = Action extends unknown ? Omit<Action, 'ids'> : never;

interface Props {
  events: DeskEvent[];
  onDone: () => void;
}

/** What a curator can do with several events at once. */
export function BulkBar({ events, onDone }: Props) {
  const { t } = useTranslation();
  const [write, confirm] = [useWrite(), useConfirm()];
  const categories = useCategoryOptions();
  const [changeEvents, { isLoading }] = useChangeEventsMutation();
  const [picking, setPicking] = useState<'category' | 'place'>();
  const count = events.length;
  const star = events.every(({ recommended }) => recommended) ? 'unrecommend' : 'recommend';

  function apply(choice: Choice): void {
    async function unwrap(): Promise<number> {
      let changed = 0;
      for (const some of chunksOf(events, LIMITS.page))
        changed += (await changeEvents({ ...choice, ids: some.map(({ id }) => id) }).unwrap())
          .changed;
      return changed;
    }
    setPicking(undefined);
    void write(() => ({ unwrap }), {
      onSuccess(changed) {
        const outcome =
          choice.action === 'merge' || choice.action === 'delete' ? choice.action : 'change';
        showToast({
          message: t(`desk.bulk.${outcome}.done`, { count: changed }),
          tone: changed > 0 ? 'positive' : undefined,
        });
        onDone();
      },
    });
  }

  async function askFirst(action: 'merge' | 'cancel' | 'delete'): Promise<void> {
    const question = {
      title: t(`desk.bulk.${action}.question`, { count }),
      message: t(`desk.bulk.${action}.text`, {
        title: (events.find(({ recurrence }) => recurrence === 'weekly') ?? events[0])?.title,
      }),
      confirmLabel: t(`desk.bulk.${action}.label`),
      cancelLabel: t('event.tools.keep'),
      danger: action !== 'merge',
    };
    if (await confirm(question)) apply({ action });
  }

  const actions = [
    { icon: Star, label: t(`desk.bulk.${star}`), onPress: () => apply({ action: star }) },
    { icon: Shapes, label: t('desk.bulk.category'), onPress: () => setPicking('category') },
    { icon: MapPin, label: t('desk.bulk.place'), onPress: () => setPicking('place') },
    {
      icon: Merge,
      label: t('desk.bulk.merge.label'),
      onPress: () => void askFirst('merge'),
      disabled: count < 2 || count > LIMITS.page,
    },
    { icon: Ban, label: t('desk.bulk.cancel.label'), onPress: () => void askFirst('cancel') },
    { icon: Trash, label: t('desk.bulk.delete.label'), onPress: () => void askFirst('delete') },
  ];
  const close = (): void => setPicking(undefined);

  return (
    <View role="toolbar" aria-label={t('desk.bulk.label')} style={styles.bar}>
      <Text variant="label" aria-live="polite">
        {t('desk.bulk.selected', { count })}
      </Text>
      <SideScroller style={styles.fill} contentContainerStyle={styles.actions}>
        {actions.map((action) => (
          <Chip key={action.label} {...action} disabled={isLoading || action.disabled} />
        ))}
      </SideScroller>
      <IconButton icon={X} variant="plain" label={t('desk.bulk.clear')} onPress={onDone} />
      {picking === 'category' && (
        <OptionSheet
          title={t('desk.bulk.category')}
          options={categories}
          onPick={(category) => apply({ action: 'category', category })}
          onClose={close}
        />
      )}
      {picking === 'place' && (
        <PlaceSheet
          title={t('desk.bulk.place')}
          onPick={(placeId) => apply({ action: 'place', placeId })}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
  },
  fill: { flex: 1 },
  actions: { gap: space.sm },
});
