import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';
import { useSignInForm } from '@/components/auth/useSignInForm';
import { HeroPicture } from '@/components/designs/HeroPicture';
import { LanguageSwitch } from '@/components/settings/LanguageSwitch';
import { FadeIn } from '@/components/ui/FadeIn';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

export function SignInScreen() {
  const { colors } = useTheme();
  const isWideLayout = useIsWideLayout();
  const form = useSignInForm();
  const { codeSentAtMs } = form;
  return (
    <Screen>
      <LinearGradient colors={[colors.sky, colors.page]} locations={[0, 0.55]} style={StyleSheet.absoluteFill} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <LanguageSwitch onChange={form.chooseLocale} style={styles.languageSwitch} />
        <Column gap="lg" style={[styles.body, isWideLayout && styles.wideBody]}>
          {/* The picture takes the room that is left, so it gives way to the keyboard. */}
          <HeroPicture style={layoutStyles.fill} />
          <FadeIn style={isWideLayout && styles.wideForm}>
            {codeSentAtMs === null ? <EmailStep form={form} /> : <CodeStep form={form} codeSentAtMs={codeSentAtMs} />}
          </FadeIn>
        </Column>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 960, paddingTop: SPACING.md, paddingHorizontal: SPACING.xl },
  languageSwitch: { minWidth: 176, alignSelf: 'flex-end' },
  body: { flexGrow: 1 },
  wideBody: { flexDirection: 'row', gap: SPACING.xxxl },
  wideForm: { flex: 1, maxWidth: 400, alignSelf: 'center' },
});
