import type {DocumentReference} from 'firebase-admin/firestore';

import {INVITATION_VALIDITY_DAYS} from 'domain/members/invitations';
import {ROLE_DESCRIPTIONS, ROLE_LABELS} from 'domain/members/roles';
import type {Invitation} from 'domain/members/types';
import {DAY_MS, type EpochMs} from 'domain/time';
import type {ServerContext} from 'functions/src/context';
import {hashText} from 'functions/src/hashText';
import {renderMail} from 'functions/src/mail/layout';
import type {MailMessage} from 'functions/src/mail/mailer';
import {sendOrRefuse} from 'functions/src/mail/sendOrRefuse';
import {isWriteConflict} from 'functions/src/writeConflict';

/** Returns an invitation that is valid from `now`, and whose e-mail is still to be sent. */
export function createInvitation(
  {orgId, organisationName, email, role, inviterName}: Omit<Invitation, 'id' | 'sentAt' | 'expiresAt'>,
  now: EpochMs,
): Invitation {
  return {
    id: hashText(email),
    orgId,
    organisationName,
    email,
    role,
    inviterName,
    sentAt: null,
    expiresAt: now + INVITATION_VALIDITY_DAYS * DAY_MS,
  };
}

function createInvitationMail(
  {organisationName, email, role, inviterName}: Invitation,
  appDownloadUrl: string | null,
): MailMessage {
  const heading = `Join ${organisationName} on Fieldwatt`;
  const opening = inviterName === null ? 'You have been invited' : `${inviterName} has invited you`;
  const installation =
    appDownloadUrl === null
      ? `If you don’t have the app yet, ask ${inviterName ?? 'your administrator'} where to get it.`
      : 'If you don’t have the app yet, open this link on your phone.';
  return {
    to: email,
    subject: heading,
    ...renderMail({
      heading,
      paragraphs: [
        `${opening} to ${organisationName}, which uses the Fieldwatt app to monitor and maintain its energy sites.`,
        `Your role: ${ROLE_LABELS[role]}. ${ROLE_DESCRIPTIONS[role]}`,
        `Open Fieldwatt on your phone, enter ${email} and choose “E-mail me a code”. If you are signed in already, opening the app is enough.`,
        installation,
      ],
      action: appDownloadUrl === null ? undefined : {label: 'Get the app', url: appDownloadUrl},
      footer: `This invitation is valid for ${INVITATION_VALIDITY_DAYS} days. If you weren’t expecting it, you can ignore it.`,
    }),
  };
}

/** E-mails the stored invitation unless that has been done, so a repeated command sends only after a failure. */
export async function deliverInvitation(
  {mailer, clock, appDownloadUrl}: Pick<ServerContext, 'mailer' | 'clock' | 'appDownloadUrl'>,
  ref: DocumentReference<Invitation>,
): Promise<void> {
  const invitation = (await ref.get()).data();
  if (invitation?.sentAt !== null) {
    return;
  }
  await sendOrRefuse(
    mailer,
    createInvitationMail(invitation, appDownloadUrl),
    'The invitation couldn’t be e-mailed. Check the address and try again.',
  );
  await ref.update({sentAt: clock.now()}).catch(error => {
    // The invitation may have been claimed or revoked while the e-mail was being sent.
    if (!isWriteConflict(error)) {
      throw error;
    }
  });
}
