import FileCheck from 'lucide-react-native/icons/file-check';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import type { PickedDocument } from '@/services/types';
import { themedStyles } from '@/theme/themedStyles';

interface Props {
  file: PickedDocument | null;
  formats: string;
  hint: string;
  error?: string;
  onPress: () => void;
}

export function FileField({ file, formats, onPress, ...field }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const isReady = file && !field.error;
  return (
    <Field label={t('imports.file')} {...field}>
      <Touchable
        onPress={onPress}
        style={[styles.zone, file && styles.filled, Boolean(field.error) && styles.invalid]}
      >
        <IconTile
          icon={isReady ? FileCheck : FileUp}
          tone={isReady ? 'positive' : 'accent'}
          size={48}
        />
        <Text variant="strong" align="center" numberOfLines={2} style={styles.name}>
          {file?.name ?? t('imports.choose')}
        </Text>
        <Text variant="small" color="softInk" align="center">
          {file
            ? t('imports.chosen', { size: format.number(Math.ceil(file.size / 1024)) })
            : formats}
        </Text>
      </Touchable>
    </Field>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  zone: {
    alignItems: 'center',
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  filled: { borderStyle: 'solid', borderColor: colors.line },
  invalid: { borderColor: colors.danger },
  name: { maxWidth: '100%', marginTop: space.sm },
}));
