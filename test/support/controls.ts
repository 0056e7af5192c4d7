import { screen } from '@testing-library/react-native';

// A Pressable passes onClick and onResponderRelease to its host view, and a Switch passes onChange.
const HANDLER_PROP_NAMES = ['onClick', 'onResponderRelease', 'onPress', 'onLongPress', 'onChange', 'onChangeText'];

const isControl = ({ type, props }) =>
  typeof type === 'string' && HANDLER_PROP_NAMES.some((propName) => typeof props[propName] === 'function');

const hasRoleAndLabel = ({ type, props }) => {
  // Both platforms give a text input its role.
  const role = type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole ?? 'none');
  const label = props['aria-label'] ?? props.accessibilityLabel ?? '';
  return props.accessible !== false && role !== 'none' && label.trim() !== '';
};

const listComponentNames = (element) =>
  element ? [...listComponentNames(element.parent), element.type.name].filter(Boolean) : [];

/** Returns the `testID`, or else the enclosing components, of each mounted control without a role or a label. */
export const listInaccessibleControls = () =>
  screen.UNSAFE_root.findAll(isControl)
    .filter((control) => !hasRoleAndLabel(control))
    .map((control) => control.props.testID ?? listComponentNames(control).slice(-6).join(' > '));
