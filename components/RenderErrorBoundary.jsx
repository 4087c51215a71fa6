import { Component } from 'react';

import FatalErrorScreen from './FatalErrorScreen';

const RENDER_ERROR = { code: 'render_failed' };

/** Reports a render error to `onError` and offers to mount the screens again. The stores keep running meanwhile. */
export default class RenderErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    componentDidCatch(error) {
        this.props.onError(error);
    }

    render() {
        if (this.state.hasError) {
            return <FatalErrorScreen error={RENDER_ERROR} onRetry={() => this.setState({ hasError: false })} />;
        }
        return this.props.children;
    }
}
