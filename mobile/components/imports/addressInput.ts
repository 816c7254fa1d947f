import Link from 'lucide-react-native/icons/link';

export const ADDRESS_INPUT = {
  icon: Link,
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'https://',
} as const;
