import AliasesScreen from '~/pages/aliases/AliasesScreen';

export const aliasesRoutes = {
    tab: { name: 'Aliases', component: AliasesScreen },
};
