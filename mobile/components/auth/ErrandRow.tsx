import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useProgress } from './useProgress';

interface Props extends Pick<ComponentProps<typeof ListRow>, 'icon' | 'title' | 'subtitle'> {
  putAsideLabel?: string;
  /** The parameters that hold the errand in the address. */
  params: string[];
}

/** What signing in will do, with the way to put that aside. */
export function ErrandRow({ putAsideLabel, params, ...row }: Props) {
  const [, advance] = useProgress();

  function putAside(): void {
    advance({ errand: {} });
    router.setParams(Object.fromEntries(params.map((name) => [name, undefined])));
  }

  return (
    <RowGroup>
      <ListRow
        {...row}
        trailing={
          putAsideLabel !== undefined && (
            <IconButton
              icon={X}
              variant="plain"
              color="softInk"
              label={putAsideLabel}
              onPress={putAside}
            />
          )
        }
      />
    </RowGroup>
  );
}
