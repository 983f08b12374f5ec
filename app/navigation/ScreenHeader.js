import { useTranslation } from 'react-i18next';
import { IconButton, Row, TAKES_FOCUS, Text } from '../components/kit';

/** Our own header, because the stock one cuts long Tajik and Kyrgyz titles to a single line. */
export function ScreenHeader({ navigation, options }) {
  const { t } = useTranslation();
  return (
    <Row backgroundColor="$card" borderBottomWidth={1} borderColor="$line" padding="$xs" paddingRight="$md">
      <IconButton testID="header-back" icon="back" label={t('common.back')} onPress={navigation.goBack} />
      <Text
        key={options.title}
        lang={options.titleLang}
        variant="subheading"
        level={1}
        flex={1}
        {...TAKES_FOCUS}
      >
        {options.title}
      </Text>
    </Row>
  );
}
