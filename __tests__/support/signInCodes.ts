/** Returns the code in the latest of `mails`. */
export function readSignInCode(mails: {text: string}[]) {
  return mails.at(-1).text.match(/^\d{6}$/m)[0];
}

export function createWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}
