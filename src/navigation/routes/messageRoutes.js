import MessageScreen from '~/pages/mail/MessageScreen';

export const messageRoutes = {
    screens: [{ name: 'Message', component: MessageScreen }],
};
