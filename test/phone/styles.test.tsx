import { execFileSync } from 'node:child_process';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { Platform, StyleSheet, View } from 'react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { ListRow } from '@/components/data/list-row';
import { Card } from '@/components/ui/card';
import { ChipRow } from '@/components/ui/chip';
import { Input } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CARD_SHADOW } from '@/theme/tokens';

import { listIgnoredClassTargets, listUsedClasses } from './class-names';

let css: string;
let usedClasses: string[];

beforeAll(() => {
  // NativeWind's Metro plugin runs the same CLI. Vendor prefixes would only add warnings.
  css = execFileSync(
    process.execPath,
    [
      require.resolve('tailwindcss/lib/cli'),
      '--input',
      'src/theme/global.css',
      '--no-autoprefixer',
    ],
    {
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    },
  );
  usedClasses = listUsedClasses();
  setupAllComponents();
});

beforeEach(() => {
  registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
  colorScheme.set('light');
});

function getStyle(element: { props: { style?: object } }) {
  return StyleSheet.flatten(element.props.style ?? {});
}

function renderClass(className: string) {
  render(<View testID="subject" className={className} />);
  return screen.getByTestId('subject', { includeHiddenElements: true });
}

describe('the classes in src/', () => {
  it('are found in attributes, clsx calls, templates and constants', () => {
    expect(usedClasses).toEqual(
      expect.arrayContaining(['bg-black/50', 'opacity-40', 'min-h-8', 'text-right']),
    );
  });

  it('each yield a native style', () => {
    const ineffectiveClasses = usedClasses.filter((className) => {
      const view = renderClass(className);
      if (className.startsWith('active:')) fireEvent(view, 'pressIn');
      const values = Object.values(getStyle(view));
      return values.length === 0 || values.includes(undefined);
    });

    expect(ineffectiveClasses).toEqual([]);
  });

  it('compile without a warning', () => {
    usedClasses.forEach(renderClass);

    expect([...getWarnings()]).toEqual([]);
  });

  it('do not remount a view that gains one after its first render', () => {
    // active: turns a View into a Pressable, and the app puts it only on a Pressable.
    const viewClasses = usedClasses.filter((className) => !className.startsWith('active:'));
    const remountingClasses = viewClasses.filter((className) => {
      const view = renderClass('grow');
      screen.rerender(<View testID="subject" className={className} />);
      return screen.getByTestId('subject', { includeHiddenElements: true }) !== view;
    });

    expect(remountingClasses).toEqual([]);
  });

  it('are passed to no library component that ignores them on a phone', () => {
    expect(listIgnoredClassTargets()).toEqual([]);
  });
});

it.each([
  ['size-11', { width: 44, height: 44 }],
  ['inset-0', { inset: 0 }],
  ['end-4', { insetInlineEnd: 16 }],
  ['ps-4 pe-1.5', { paddingStart: 16, paddingEnd: 6 }],
  ['-me-3', { marginEnd: -12 }],
  ['min-h-[52px]', { minHeight: 52 }],
  ['bg-black/50', { backgroundColor: '#00000080' }],
  ['bg-card', { backgroundColor: '#ffffff' }],
])('compiles %s', (className, expectedStyle) => {
  expect(getStyle(renderClass(className))).toEqual(expectedStyle);
});

it('updates a colour class when the scheme turns dark', () => {
  const view = renderClass('bg-card');

  act(() => colorScheme.set('dark'));

  expect(view).toHaveStyle({ backgroundColor: '#151f33' });
});

it('dims a Touchable while it is pressed', () => {
  render(<Touchable />);

  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(getStyle(screen.getByRole('button'))).toEqual({ opacity: expect.closeTo(0.6) });
});

it('merges className with style', () => {
  render(<Card>{null}</Card>);

  expect(screen.root).toHaveStyle({ borderRadius: 16, boxShadow: CARD_SHADOW });
});

it('styles a component held in a variable', () => {
  render(<ListRow title="Haircut" />);

  expect(screen.root).toHaveStyle({ flexDirection: 'row', minHeight: 52 });
});

it('applies contentContainerClassName', () => {
  render(<ChipRow>{null}</ChipRow>);

  expect(screen.root.props.contentContainerStyle).toMatchObject({ columnGap: 8, paddingLeft: 16 });
});

it('keeps the alignment of a text input', () => {
  render(<Input aria-label="Name" />);

  const { props } = screen.getByLabelText('Name');
  expect({ ...getStyle({ props }), ...props }).toMatchObject({ textAlign: 'left', flexGrow: 1 });
});

it('keeps an amount inside a sentence on one line', () => {
  render(<Text>Only AED 110.00 is still owed.</Text>);

  expect(screen.root.children).toEqual(['Only AED\u00A0110.00 is still owed.']);
});

it('gives Arabic text a line that holds its descenders', () => {
  render(<Text variant="title">درهمي</Text>);

  expect(screen.root).toHaveStyle({ fontFamily: 'arabic-semibold', fontSize: 26, lineHeight: 41 });
});
