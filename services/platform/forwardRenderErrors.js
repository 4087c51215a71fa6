import { Component } from 'react';
import { AppRegistry } from 'react-native';

class FatalErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    componentDidCatch(error) {
        ErrorUtils.reportFatalError(error);
    }

    render() {
        return this.state.hasError ? null : this.props.children;
    }
}

/**
 * Sends a render error that no other boundary catches to the global error handler. React Native would bypass that
 * handler and raise a native exception with the error's message, which the native Crashlytics SDK uploads.
 */
export function forwardRenderErrors() {
    AppRegistry.setWrapperComponentProvider(() => FatalErrorBoundary);
}
