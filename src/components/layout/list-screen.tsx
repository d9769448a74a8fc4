import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW } from '@/theme/tokens';

import { GroupedList, type GroupedListProps } from '../data/grouped-list';
import { Button, type ButtonProps } from '../ui/button';
import { Header, type HeaderProps } from './header';

const FLOATING_BUTTON_CLEARANCE = 92;

interface ListScreenProps<Row> extends HeaderProps, Omit<GroupedListProps<Row>, 'bottomPadding'> {
  /** Search field and filters. They stay in place while the list scrolls. */
  toolbar?: ReactNode;
  /** The floating "New …" button. It is hidden while the empty state offers the same action. */
  createAction?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** A new value starts the list from the top, as after choosing another filter. */
  listKey?: string;
}

/** The frame of every list screen. */
export function ListScreen<Row>({
  title,
  subtitle,
  variant,
  actions,
  toolbar,
  createAction,
  listKey,
  ...listProps
}: ListScreenProps<Row>): ReactNode {
  const insets = useSafeAreaInsets();
  // On a tab, the tab bar already covers the bottom inset.
  const bottomInset = variant === 'tab' ? 0 : insets.bottom;
  const hasRows = listProps.groups.some((group) => group.rows.length > 0);
  const isUnused = !hasRows && !listProps.onClearFilters;
  return (
    <View className="flex-1 bg-background">
      <Header title={title} subtitle={subtitle} variant={variant} actions={actions} />
      {Boolean(toolbar) && !isUnused && (
        <View className={clsx('gap-2.5 px-4 pb-2', variant === 'editor' && 'pt-4')}>{toolbar}</View>
      )}
      <GroupedList
        key={listKey}
        {...listProps}
        bottomPadding={bottomInset + FLOATING_BUTTON_CLEARANCE}
      />
      {createAction && !isUnused && (
        <View
          className="absolute end-4 rounded-control"
          style={{ bottom: bottomInset + 16, boxShadow: FLOATING_SHADOW }}
        >
          <Button icon="add" {...createAction} />
        </View>
      )}
    </View>
  );
}
