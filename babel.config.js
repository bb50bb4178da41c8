module.exports = api => {
  const isRelease = api.env('production');
  if (isRelease && !process.env.KARATLINE_API_URL?.startsWith('https://')) {
    throw new Error(
      'A release build needs KARATLINE_API_URL, the https:// address of the API.',
    );
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: isRelease
      ? [
          [
            'transform-inline-environment-variables',
            { include: ['KARATLINE_API_URL'] },
          ],
        ]
      : [],
  };
};
