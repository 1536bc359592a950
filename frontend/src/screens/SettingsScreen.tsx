import { AboutCard } from '@/components/settings/AboutCard';
import { AccountCard } from '@/components/settings/AccountCard';
import { PreferencesCard } from '@/components/settings/PreferencesCard';
import { ProfileHeader } from '@/components/settings/ProfileHeader';
import { FadeIn } from '@/components/ui/FadeIn';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { LargeHeader } from '@/components/ui/ScreenHeader';
import { useLocale } from '@/hooks/useLocale';
import { useAuthStore } from '@/stores/authStore';

export function SettingsScreen() {
  const { t } = useLocale();
  const user = useAuthStore((state) => state.user);
  if (!user) return null;
  return (
    <Screen>
      <ScreenScrollView>
        <LargeHeader title={t('settings.title')} subtitle={t('settings.subtitle')} />
        <FadeIn>
          <ProfileHeader user={user} />
        </FadeIn>
        <FadeIn index={1}>
          <PreferencesCard displayName={user.displayName} />
        </FadeIn>
        <FadeIn index={2}>
          <AboutCard />
        </FadeIn>
        <FadeIn index={3}>
          <AccountCard />
        </FadeIn>
      </ScreenScrollView>
    </Screen>
  );
}
