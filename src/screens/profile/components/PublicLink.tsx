import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Button, Icon, SectionLabel, Text} from '../../../components';
import {useDevice} from '../../../context/DeviceProvider';

/** Returns the two parts between which the link wraps first. A break at a hyphen reads as two words. */
function splitBeforeHandle(url: string): string[] {
  const address = url.replace(/^https?:\/\//, '');
  const handleIndex = address.lastIndexOf('/') + 1;
  return [address.slice(0, handleIndex), address.slice(handleIndex)];
}

export function PublicLink({url}: {url: string}) {
  const {t} = useTranslation('account');
  const {shareSheet, openUrl, reportError} = useDevice();
  return (
    <View className="gap-2">
      <SectionLabel label={t('publicLink.label')} />
      <Pressable
        role="link"
        aria-label={`${t('publicLink.open')} ${url}`}
        onPress={() => openUrl(url).catch(reportError)}
        className="min-h-11 flex-row items-center gap-2 rounded-input bg-accent-tint px-3.5 py-2 active:opacity-70">
        <View className="min-w-0 flex-1 flex-row flex-wrap">
          {splitBeforeHandle(url).map(part => (
            <Text key={part} variant="caption" weight="semibold" color="accent" className="shrink">
              {part}
            </Text>
          ))}
        </View>
        <Icon name="open-outline" size={18} color="accent" />
      </Pressable>
      <Button
        isCompact
        variant="secondary"
        icon="share-social-outline"
        label={t('publicLink.share')}
        onPress={() => shareSheet.shareText(t('publicLink.shareText', {url})).catch(reportError)}
      />
    </View>
  );
}
