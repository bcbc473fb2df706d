export default function ChatPrivacySection() {
    return null;
}
