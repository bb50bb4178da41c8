/** Closes the screens above the tabs and opens the tab `tabName`. */
export const navigateToTab = (navigation, tabName, params) =>
  navigation.navigate('Tabs', { screen: tabName, params }, { pop: true });

export const navigateToHome = navigation =>
  navigateToTab(navigation, 'HomeTab', { screen: 'Home', pop: true });
