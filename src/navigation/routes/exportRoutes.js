import ExportScreen from '~/pages/export/ExportScreen';

export const exportRoutes = { screens: [{ name: 'Export', component: ExportScreen }] };
