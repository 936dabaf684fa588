import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';

import {BottomSheet} from './BottomSheet';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu. `onClose` runs before the chosen action. */
export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      {actions.map(action => (
        <ListRow
          key={action.label}
          className="py-2"
          title={action.label}
          subtitle={action.description}
          isDestructive={action.isDestructive}
          hasChevron={false}
          leading={
            <IconTile
              icon={action.icon}
              tone={action.isDestructive ? 'danger' : 'brand'}
            />
          }
          onPress={() => {
            sheetProps.onClose();
            action.onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}
