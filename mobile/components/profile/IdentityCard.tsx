import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';
import { space } from '@/theme/tokens';
import { EditProfileSheet } from './EditProfileSheet';

export function IdentityCard() {
  const { t } = useTranslation();
  const me = useMe();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Card style={styles.card}>
        <Avatar user={me} size={64} />
        <View style={styles.names}>
          <Text variant="heading">{me.displayName}</Text>
          <Text variant="small" color="softInk" selectable>{`@${me.username}`}</Text>
        </View>
        <IconButton icon={Pencil} label={t('profile.edit')} onPress={() => setEditing(true)} />
      </Card>
      {editing && <EditProfileSheet onClose={() => setEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
});
