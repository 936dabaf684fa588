import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {type ReactElement, type ReactNode, useState} from 'react';

import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useThemeColors} from '@/theme';

/** A row that shows and hides its children. */
export function Disclosure({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const colors = useThemeColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        className="min-h-12 flex-row items-center gap-3 py-2"
        onPress={() => setIsExpanded(!isExpanded)}>
        <Text className="flex-1 font-medium text-sm text-brand">{label}</Text>
        <Chevron size={18} color={colors.brand} />
      </Touchable>
      {isExpanded && children}
    </>
  );
}
