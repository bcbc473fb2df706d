import { Profiler, useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { act, fireEvent, isHiddenFromAccessibility, render, screen, waitFor } from '@testing-library/react-native';
import { Portal } from 'react-native-paper';
import { Provider as StoreProvider } from 'react-redux';

import { AppError } from '~/global/errors';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { ServicesContext } from '~/hooks/useServices';
import { useSnackbar } from '~/hooks/useSnackbar';
import { createStore } from '~/store/createStore';

import { createUser, pressButton } from '../../../tests/support/interactions';
import Button from '../Button';
import InterfaceProviders from '../InterfaceProviders';
import { ModalHost } from '../ModalStack';
import OptionRow from '../OptionRow';
import SheetTextField from '../SheetTextField';
import SubmitButton from '../SubmitButton';
import SwipeableRow, { getSwipeAccessibilityProps } from '../SwipeableRow';
import Text from '../Text';
import TextField from '../TextField';
import TextPromptDialog from '../TextPromptDialog';

const user = createUser();

async function renderComponent(element) {
    const services = { splashScreen: { hide: jest.fn() } };
    await render(
        <ServicesContext value={services}>
            <StoreProvider store={createStore(services)}>
                <InterfaceProviders>
                    <ModalHost>{element}</ModalHost>
                </InterfaceProviders>
            </StoreProvider>
        </ServicesContext>,
    );
    return services;
}

function SaveButton({ onSave }) {
    const action = useAsyncAction(onSave);
    return <SubmitButton label="Save" action={action} onPress={() => void action.run()} />;
}

function PortalNameForm({ onFieldRender = () => {} }) {
    const [name, setName] = useState('Mar');
    return (
        <Portal>
            <Profiler id="field" onRender={onFieldRender}>
                <SheetTextField label="Name" value={name} onChangeText={setName} />
            </Profiler>
            <Button label="Clear" onPress={() => setName('')} />
        </Portal>
    );
}

function DeleteButton({ onUndo }) {
    const showSnackbar = useSnackbar();
    return <Button label="Delete" onPress={() => showSnackbar({ message: 'Deleted', onUndo })} />;
}

function EraseButton({ onAnswer }) {
    const confirm = useConfirm();
    return <Button label="Erase" onPress={() => void confirm({ title: 'Erase?', confirmLabel: 'Yes' }).then(onAnswer)} />;
}

function ConfirmedSaveButton() {
    const confirm = useConfirm();
    async function saveAfterConfirmation() {
        await confirm({ title: 'Overwrite?', confirmLabel: 'Yes' });
        await new Promise(() => {});
    }
    return <SaveButton onSave={saveAfterConfirmation} />;
}

test('a button shows no spinner while its action awaits a confirmation', async () => {
    await renderComponent(<ConfirmedSaveButton />);

    await pressButton(user, 'Save');

    expect(screen.queryByLabelText('Loading', { includeHiddenElements: true })).toBeNull();
});

test('a button shows its spinner once its action is confirmed', async () => {
    await renderComponent(<ConfirmedSaveButton />);
    await pressButton(user, 'Save');

    await pressButton(user, 'Yes');

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test('a busy button ignores further presses', async () => {
    const onSave = jest.fn(() => new Promise(() => {}));
    await renderComponent(<SaveButton onSave={onSave} />);
    const button = screen.getByRole('button', { name: 'Save' });

    await user.press(button);
    await user.press(button);

    expect(onSave).toHaveBeenCalledTimes(1);
});

test('a snackbar offers Undo', async () => {
    const onUndo = jest.fn();
    await renderComponent(<DeleteButton onUndo={onUndo} />);

    await pressButton(user, 'Delete');
    await pressButton(user, 'Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
});

test('a snackbar is hidden while a later sheet is open', async () => {
    await renderComponent(
        <>
            <DeleteButton />
            <OptionRow title="Theme" options={[{ value: 'dark', label: 'Dark' }]} />
        </>,
    );
    await pressButton(user, 'Delete');
    const message = await screen.findByText('Deleted');

    await pressButton(user, 'Theme');

    expect(isHiddenFromAccessibility(message)).toBe(true);
});

test('a confirmation that a later one replaces is declined', async () => {
    const onAnswer = jest.fn();
    await renderComponent(<EraseButton onAnswer={onAnswer} />);
    const button = screen.getByRole('button', { name: 'Erase' });
    await fireEvent.press(button);

    await fireEvent.press(button);

    expect(onAnswer.mock.calls).toEqual([[false]]);
});

test('a field error is announced to VoiceOver', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'ios');

    await renderComponent(<TextField label="Name" errorText="Enter a name" />);
    platform.restore();

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Enter a name', { queue: true });
});

test('an option row reports the option chosen in its sheet', async () => {
    const onChange = jest.fn();
    await renderComponent(<OptionRow title="Theme" options={[{ value: 'dark', label: 'Dark' }]} onChange={onChange} />);

    await pressButton(user, 'Theme');
    await user.press(await screen.findByRole('radio', { name: 'Dark' }));

    expect(onChange).toHaveBeenCalledWith('dark');
});

test('an open sheet hides the screen from screen readers', async () => {
    await renderComponent(<OptionRow title="Theme" options={[{ value: 'dark', label: 'Dark' }]} />);

    await pressButton(user, 'Theme');

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Theme' })).toBeNull());
});

test('closing a sheet exposes the screen to screen readers again', async () => {
    await renderComponent(<OptionRow title="Theme" options={[{ value: 'dark', label: 'Dark' }]} />);
    await pressButton(user, 'Theme');

    await pressButton(user, 'Dismiss');

    expect(await screen.findByRole('button', { name: 'Theme' })).toBeOnTheScreen();
});

test('Android Back closes a sheet', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderComponent(<OptionRow title="Theme" options={[{ value: 'dark', label: 'Dark' }]} />);
    await pressButton(user, 'Theme');
    await screen.findByRole('radio');
    platform.restore();
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(handleBackPress);

    expect(screen.queryByRole('radio')).toBeNull();
});

test('a prompt keeps its text and shows the error when saving fails', async () => {
    const onSubmit = () => Promise.reject(new AppError('storage_full', 'Quota exceeded'));
    await renderComponent(<TextPromptDialog isVisible title="Rename" label="Name" onSubmit={onSubmit} />);
    await user.paste(await screen.findByLabelText('Name'), 'Lease');

    await pressButton(user, 'Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Storage full');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lease');
});

test('a prompt asks before a tap outside discards its text', async () => {
    await renderComponent(<TextPromptDialog isVisible title="Rename" label="Name" />);
    await user.paste(await screen.findByLabelText('Name'), 'Lease');

    await pressButton(user, 'Dismiss');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a swipe action is also an accessibility action', async () => {
    const action = { icon: 'delete', label: 'Delete', onTrigger: jest.fn() };
    await renderComponent(
        <SwipeableRow swipeLeftAction={action}>
            <Text {...getSwipeAccessibilityProps([action])}>Row</Text>
        </SwipeableRow>,
    );

    await fireEvent(screen.getByText('Row'), 'accessibilityAction', { nativeEvent: { actionName: 'Delete' } });

    expect(action.onTrigger).toHaveBeenCalledTimes(1);
});

test('the recovery screen mounts the app again after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const Content = jest.fn(() => {
        throw new Error('Render failed');
    });
    await renderComponent(<Content />);
    Content.mockReturnValue(<Text>Inbox</Text>);

    await pressButton(user, 'Reopen Letterlock');

    expect(screen.getByText('Inbox')).toBeOnTheScreen();
});

test('an error in the first render hides the splash screen', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const Content = () => {
        throw new Error('Render failed');
    };

    const { splashScreen } = await renderComponent(<Content />);

    expect(splashScreen.hide).toHaveBeenCalled();
});

test('a field in a sheet never renders the text from before a keystroke', async () => {
    const onFieldRender = jest.fn();
    await renderComponent(<PortalNameForm onFieldRender={onFieldRender} />);
    const field = screen.getByLabelText('Name');
    const renderedTexts = new Set();
    onFieldRender.mockImplementation(() => renderedTexts.add(field.props.value));

    // Like a native input, the field renders in the same batch as its change event; here the focus event causes that.
    await act(() => {
        field.props.onFocus();
        field.props.onChangeText('Mara');
    });

    expect([...renderedTexts]).toEqual(['Mara']);
});

test('a field in a sheet follows a change of its value', async () => {
    await renderComponent(<PortalNameForm />);

    await pressButton(user, 'Clear');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});
