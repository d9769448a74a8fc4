import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '../data/list-row';
import type { IconName } from '../ui/icon';
import { Tile } from '../ui/tile';
import { Sheet } from './sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  /** `false` entries are skipped, so that a caller can write `canVoid && { … }`. */
  actions: readonly (SheetAction | false)[];
  onClose(): void;
}

/** A menu. It calls `onClose` before the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View className="-mx-4">
        {actions
          .filter((action) => action !== false)
          .map(({ label, description, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              titleColor={isDestructive ? 'danger' : 'text'}
              leading={<Tile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
