import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useColors } from '@/hooks/useColors';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { radius, spacing } from '@/lib/tokens';

const GROUP_LENGTH = 5;

interface CodeSheetProps {
  title: string;
  code: string;
  explanation: string;
  shareText: string;
  close: () => void;
  secondaryButton?: ReactNode;
}

/** Shows an invite code or a sign-in code, to read out or share. */
export function CodeSheet({ title, code, explanation, shareText, close, secondaryButton }: CodeSheetProps) {
  const { t } = useTranslation();
  const { shareSheet } = useDeviceServices();
  return (
    <Sheet
      isOpen
      title={title}
      close={close}
      footer={
        <Row gap="md">
          {secondaryButton}
          <Button
            flex
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() => shareSheet.shareText(shareText)}
          />
        </Row>
      }
    >
      <View style={[styles.code, { backgroundColor: useColors().brandTint }]}>
        <Text variant="amount" align="center" selectable maxFontSizeMultiplier={1.1} style={styles.codeText}>
          {code.slice(0, GROUP_LENGTH)}-{code.slice(GROUP_LENGTH)}
        </Text>
      </View>
      <Text color="secondary">{explanation}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { padding: spacing.lg, borderRadius: radius.card },
  codeText: { letterSpacing: 2 },
});
