import {useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type Svg from 'react-native-svg';

import type {Site} from 'domain/sites/types';
import {Button, Card, DataBoundary, Screen, showToast, Skeleton, Stack, Text} from 'src/components/common';
import {useDevice} from 'src/device';
import {useSite} from 'src/hooks/useSites';
import type {RootScreenProps} from 'src/routes/types';
import {RADII, SPACING} from 'src/theme';

import {QrCode} from './QrCode';
import {ReplaceCodeButton} from './ReplaceCodeButton';

const CODE_SIZE = 248;

export function SiteQrCodeScreen({route}: RootScreenProps<'SiteQrCode'>): ReactElement {
  const source = useSite(route.params.siteId);
  const {files, sharing} = useDevice();
  const svgRef = useRef<Svg>(null);

  async function shareImage(site: Site, base64Png: string): Promise<void> {
    const name = `Check-in code ${site.name.replace(/[^\p{L}\p{N}]+/gu, ' ').trim()}.png`;
    const uri = files.getUri('cache', `check-in-codes/${site.id}.png`);
    try {
      await files.write(uri, base64Png, 'base64');
      await sharing.shareFile({uri, name, contentType: 'image/png'});
    } catch {
      showToast('The code couldn’t be shared. Try again.', 'error');
    }
  }

  const site = source.data;
  return (
    <Screen
      title="Check-in code"
      subtitle={site?.name}
      footer={
        site && (
          <Button
            label="Share for printing"
            icon="print"
            onPress={() => svgRef.current?.toDataURL(base64Png => shareImage(site, base64Png))}
          />
        )
      }>
      <DataBoundary
        source={source}
        skeleton={<Skeleton height={400} />}
        missing={{message: 'This site has been deleted.'}}>
        {({id, name, qrCode}) => (
          <>
            <Card>
              <Stack align="center" gap="lg" style={styles.poster}>
                <View accessible role="img" aria-label={`QR code of ${name}`} style={styles.code}>
                  <QrCode ref={svgRef} text={qrCode} size={CODE_SIZE} />
                </View>
                <Text variant="heading" align="center">
                  {name}
                </Text>
                <Text color="secondary" align="center">
                  Put it up where only someone on site can see it, such as inside the plant room. Engineers
                  scan it to check in.
                </Text>
              </Stack>
            </Card>
            <ReplaceCodeButton siteId={id} />
          </>
        )}
      </DataBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  poster: {paddingVertical: SPACING.sm},
  code: {overflow: 'hidden', borderRadius: RADII.card},
});
