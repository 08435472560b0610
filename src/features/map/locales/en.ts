export const mapEn = {
  showMap: 'Show map',
  showList: 'Show list',
  label: 'Map of the repairers',
  loading: 'Loading the map',
  pin: '{{name}}, {{price}} incl. tax, {{distance}}',
  driverPosition: 'Your location',
  showRadius: 'Show the {{radius}} area',
  showPins: 'Centre on the shops',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  disclaimer: 'Indicative estimates, incl. tax',
  failure: {
    title: 'The map could not be shown',
    message: 'The list has the same estimates.',
    showList: 'Back to the list',
  },
};
