import {object, string, ValidationError, type InferType} from 'yup';

const requiredString = string().trim().required('${path} is missing');
const httpsUrl = requiredString.matches(/^https:\/\/\S+$/, {
  message: '${path} must be an https URL',
  excludeEmptyString: true,
});

const singleSignOnSchema = object({
  providerId: requiredString.matches(/^oidc\./, {
    message: '${path} must start with "oidc."',
    excludeEmptyString: true,
  }),
  providerName: requiredString,
  issuer: httpsUrl,
  clientId: requiredString,
});

const deploymentSchema = object({
  firebase: object({apiKey: requiredString, projectId: requiredString, appId: requiredString}),
  functionsUrl: httpsUrl.transform((url: string) => url.replace(/\/+$/, '')),
  singleSignOn: singleSignOnSchema.nullable().default(null),
});

export type SingleSignOnConfig = InferType<typeof singleSignOnSchema>;
export type DeploymentConfig = InferType<typeof deploymentSchema>;

/** Validates the content of deployment.json. The error names every missing or invalid setting. */
export function parseDeploymentConfig(settings: unknown): DeploymentConfig {
  try {
    return deploymentSchema.validateSync(settings, {abortEarly: false});
  } catch (error) {
    if (error instanceof ValidationError) {
      throw new Error(`Invalid src/config/deployment.json: ${error.errors.join('; ')}`);
    }
    throw error;
  }
}
