import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      action={
        props.value !== '' && (
          <IconButton
            icon={CircleX}
            label={t('common.clear')}
            color="muted"
            size={18}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
