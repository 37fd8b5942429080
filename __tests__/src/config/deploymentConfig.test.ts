import {parseDeploymentConfig} from 'src/config/deploymentConfig';

const SETTINGS = {
  firebase: {apiKey: 'key', projectId: 'acme', appId: 'app'},
  functionsUrl: 'https://functions.example.com',
  singleSignOn: null,
};
const PROVIDER = {
  providerId: 'oidc.acme',
  providerName: 'Acme',
  issuer: 'https://id.example.com',
  clientId: 'client',
};

describe('parseDeploymentConfig', () => {
  it.each([null, PROVIDER])('accepts complete settings with singleSignOn %j', singleSignOn => {
    expect(parseDeploymentConfig({...SETTINGS, singleSignOn})).toEqual({...SETTINGS, singleSignOn});
  });

  it('names every missing setting', () => {
    const settings = {firebase: {apiKey: '', projectId: 'acme'}, functionsUrl: ''};
    for (const name of ['firebase.apiKey', 'firebase.appId', 'functionsUrl']) {
      expect(() => parseDeploymentConfig(settings)).toThrow(`${name} is missing`);
    }
  });

  it('names a missing setting of the identity provider', () => {
    expect(() => parseDeploymentConfig({...SETTINGS, singleSignOn: {...PROVIDER, clientId: ''}})).toThrow(
      'singleSignOn.clientId is missing',
    );
  });

  it('refuses a cleartext functionsUrl', () => {
    expect(() => parseDeploymentConfig({...SETTINGS, functionsUrl: 'http://functions.example.com'})).toThrow(
      'functionsUrl must be an https URL',
    );
  });

  it('removes a trailing slash from functionsUrl', () => {
    const {functionsUrl} = parseDeploymentConfig({...SETTINGS, functionsUrl: `${SETTINGS.functionsUrl}/`});
    expect(functionsUrl).toBe(SETTINGS.functionsUrl);
  });
});
