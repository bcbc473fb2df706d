export default function NotificationsSection() {
    return null;
}
