/** Returns the message that hands a buyer their temporary password. */
export const buildSignInMessage = ({
  buyer,
  temporaryPassword,
  supplierName,
}) =>
  [
    `Hello ${buyer.contactName},`,
    supplierName
      ? `Sign in to the Karatline app to see the ${supplierName} catalogue and place orders.`
      : 'Sign in to the Karatline app to see our catalogue and place orders.',
    `Account ID: ${buyer.email}\nTemporary password: ${temporaryPassword}`,
    'The app will ask you to choose your own password.',
  ].join('\n\n');
