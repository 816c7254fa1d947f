import type { User } from '@debei/core/schemas/user';
import { CATEGORIES, type Category } from '@debei/core/vocabulary';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRoom } from '@/hooks/useRoom';
import { space } from '@/theme/tokens';
import { InterestTile } from './InterestTile';
import { PersonaliseSwitch } from './PersonaliseSwitch';

export type Taste = Pick<User, 'interests' | 'personalise'>;

interface Props {
  value: Taste;
  onChange: (taste: Taste) => void;
}

/** The first pick turns personalisation on, with its switch in sight. */
export function InterestsPicker({ value: { interests, personalise }, onChange }: Props) {
  const { isTall } = useRoom();
  const toggle = (category: Category): void =>
    onChange({
      interests: CATEGORIES.filter((each) => interests.includes(each) !== (each === category)),
      personalise: personalise || interests.length === 0,
    });
  const personaliseSwitch = (
    <RowGroup>
      <PersonaliseSwitch
        draft={{ value: personalise, onChange: (on) => onChange({ interests, personalise: on }) }}
      />
    </RowGroup>
  );

  return (
    <>
      {!isTall && personaliseSwitch}
      <View style={styles.grid}>
        {CATEGORIES.map((category) => (
          <InterestTile
            key={category}
            category={category}
            selected={interests.includes(category)}
            onPress={() => toggle(category)}
          />
        ))}
      </View>
      {isTall && personaliseSwitch}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginVertical: space.xs },
});
