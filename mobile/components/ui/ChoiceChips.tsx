import type { LucideIcon } from 'lucide-react-native';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { Field, type FieldProps } from './Field';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

type Choice<Value> =
  | { multiple?: false; value: Value | null; onChange: (value: Value) => void }
  | { multiple: true; value: readonly Value[]; onChange: (value: Value[]) => void };

type Props<Value> = FieldProps & { options: readonly Option<Value>[] } & Choice<NoInfer<Value>>;

export function ChoiceChips<Value extends string | number>(props: Props<Value>) {
  const isChosen = (value: Value): boolean =>
    props.multiple ? props.value.includes(value) : props.value === value;

  function choose(value: Value): void {
    if (!props.multiple) props.onChange(value);
    else if (isChosen(value)) props.onChange(props.value.filter((other) => other !== value));
    else props.onChange([...props.value, value]);
  }

  return (
    <Field {...props}>
      <ChipRow wrap role={props.multiple ? 'group' : 'radiogroup'} aria-label={props.label}>
        {props.options.map(({ value, ...face }) => (
          <Chip
            key={value}
            {...face}
            role={props.multiple ? 'checkbox' : 'radio'}
            selected={isChosen(value)}
            onPress={() => choose(value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
