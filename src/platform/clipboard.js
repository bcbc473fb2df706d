import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
    getString: () => Clipboard.getString(),
    setString: async text => Clipboard.setString(text),
};
