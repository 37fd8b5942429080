// Defines `crypto.getRandomValues`, which Hermes lacks and `randomBytes` needs.
import 'react-native-get-random-values';

import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, randomBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import {authorize, type AppAuthError} from 'react-native-app-auth';

import type {SingleSignOnConfig} from 'src/config/deploymentConfig';
import type {SingleSignOn} from 'src/device/singleSignOn';

/** The scheme is registered in android/app/build.gradle and ios/Fieldwatt/Info.plist. */
const REDIRECT_URL = 'com.fieldwatt.app:/oauthredirect';
const NONCE_BYTE_COUNT = 32;

/** The library has no code for it: these are AppAuth's messages on Android and on iOS. */
const CANCELLATION_MESSAGE = /User cancelled flow|org\.openid\.appauth\.general error -3/;

export function createSingleSignOn({
  providerId,
  providerName,
  issuer,
  clientId,
}: SingleSignOnConfig): SingleSignOn {
  return {
    providerId,
    providerName,
    async authorize() {
      const rawNonce = bytesToHex(randomBytes(NONCE_BYTE_COUNT));
      try {
        const {idToken} = await authorize({
          issuer,
          clientId,
          redirectUrl: REDIRECT_URL,
          scopes: ['openid', 'email', 'profile'],
          usePKCE: true,
          useNonce: true,
          // Firebase Auth compares the token's nonce with the SHA-256 hash of the raw nonce.
          additionalParameters: {nonce: bytesToHex(sha256(utf8ToBytes(rawNonce)))},
        });
        return {idToken, rawNonce};
      } catch (error) {
        const {code, message} = error as AppAuthError;
        if (code === 'access_denied' || CANCELLATION_MESSAGE.test(message)) {
          return null;
        }
        throw error;
      }
    },
  };
}
