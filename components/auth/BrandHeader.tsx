import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import logo from '@/assets/splash-icon.png';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/lib/tokens';

/** The gold top of the sign-in screen, ending in the rounded edge of the form. */
export function BrandHeader() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={{ backgroundColor: colors.brand, paddingTop: useSafeAreaInsets().top }}>
      <Column gap="xs" style={styles.content}>
        <Image source={logo} alt="" style={styles.logo} />
        <Row align="baseline" wrap role="heading">
          <Text variant="amount" color="onBrand" allowFontScaling={false} style={styles.name}>
            {t('common.appName', { lng: 'en' })}
          </Text>
          <Text variant="screenTitle" weight="regular" color="onBrand" allowFontScaling={false}>
            {t('common.appName', { lng: 'zh' })}
          </Text>
        </Row>
        <Text color="onBrand">{t('auth.tagline')}</Text>
      </Column>
      <View style={[styles.edge, { backgroundColor: colors.card }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingTop: 64, paddingBottom: 36 },
  logo: { width: 64, height: 64, marginBottom: spacing.md },
  name: { fontSize: 34, lineHeight: 42 },
  edge: { height: spacing.xl, marginBottom: -1, borderTopLeftRadius: radius.pill, borderTopRightRadius: radius.pill },
});
