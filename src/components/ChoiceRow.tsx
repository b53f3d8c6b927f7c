import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './Row';
import type { RowProps } from './Row';

interface ChoiceRowProps extends Omit<RowProps, 'accessory'> {
  checked: boolean;
}

/** One option of a single-choice list. */
export function ChoiceRow(props: ChoiceRowProps): ReactElement {
  return (
    <Row
      {...props}
      accessory={props.checked ? <Icon icon={Check} color="link" /> : null}
    />
  );
}
