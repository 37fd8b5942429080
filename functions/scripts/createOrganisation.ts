import {parseArgs} from 'node:util';

import {initializeApp} from 'firebase-admin/app';
import {getFirestore, type Firestore} from 'firebase-admin/firestore';
import {object, string} from 'yup';

import {emailSchema} from 'domain/accounts/schemas';
import {documentIdSchema} from 'domain/commands/definition';
import type {Organisation} from 'domain/members/types';
import {parseAppDownloadUrl} from 'functions/src/appDownloadUrl';
import {getOrganisationRef} from 'functions/src/collections';
import {createSmtpMailer} from 'functions/src/mail/mailer';
import {createOrganisation} from 'functions/src/members/createOrganisation';
import {createInvitation, deliverInvitation} from 'functions/src/members/invitations';
import {getInvitationCollection} from 'functions/src/members/queries';

const USAGE = `Creates an organisation and e-mails an invitation to its first manager:
  npm run create-organisation -- --project <id> --name <name> --manager <e-mail address>
Invites a manager to an organisation that exists:
  npm run create-organisation -- --project <id> --org-id <id> --manager <e-mail address>
Both need SMTP_URL and MAIL_SENDER in the environment, and Application Default Credentials.
With APP_DOWNLOAD_URL, the invitation links to the app.`;

const clock = {now: Date.now};

const optionsSchema = object({
  project: string().required('--project is required'),
  name: string().trim().min(1, '--name is empty').max(80, '--name is longer than 80 characters'),
  'org-id': documentIdSchema.optional(),
  manager: string()
    .trim()
    .lowercase()
    .required('--manager is required')
    .test('email', '--manager is not an e-mail address', value => emailSchema.isValidSync(value)),
  smtpUrl: string().required('SMTP_URL is not set'),
  mailSender: string().required('MAIL_SENDER is not set'),
});

async function resolveOrganisation(
  firestore: Firestore,
  name?: string,
  orgId?: string,
): Promise<Organisation> {
  if (name !== undefined && orgId === undefined) {
    const organisation = await createOrganisation({firestore, clock}, {name});
    console.log(`Created organisation "${name}" with id ${organisation.id}`);
    return organisation;
  }
  if (name !== undefined || orgId === undefined) {
    throw new Error('Exactly one of --name and --org-id is required');
  }
  const organisation = (await getOrganisationRef(firestore, orgId).get()).data();
  if (organisation === undefined) {
    throw new Error(`No organisation has id ${orgId}`);
  }
  return organisation;
}

async function runCommand(): Promise<void> {
  const {values} = parseArgs({
    options: {
      project: {type: 'string'},
      name: {type: 'string'},
      'org-id': {type: 'string'},
      manager: {type: 'string'},
    },
  });
  const options = optionsSchema.validateSync({
    ...values,
    smtpUrl: process.env.SMTP_URL,
    mailSender: process.env.MAIL_SENDER,
  });
  const appDownloadUrl = parseAppDownloadUrl(process.env.APP_DOWNLOAD_URL);
  const firestore = getFirestore(initializeApp({projectId: options.project}));
  const mailer = createSmtpMailer(options.smtpUrl, options.mailSender);

  const {id: orgId, name: organisationName} = await resolveOrganisation(
    firestore,
    options.name,
    options['org-id'],
  );
  const invitation = createInvitation(
    {orgId, organisationName, email: options.manager, role: 'manager', inviterName: null},
    clock.now(),
  );
  const invitationRef = getInvitationCollection(firestore, orgId).doc(invitation.id);
  await invitationRef.set(invitation);
  await deliverInvitation({mailer, clock, appDownloadUrl}, invitationRef).catch(cause => {
    throw new Error(`The invitation was not e-mailed. Run the command again with --org-id ${orgId}`, {cause});
  });
  console.log(`Invited ${options.manager} as a manager`);
}

runCommand().catch((error: Error) => {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = 1;
});
