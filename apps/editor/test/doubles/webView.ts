import { Component } from 'react';

export class WebView extends Component {
  posted = [];

  postMessage(message) {
    this.posted.push(message);
  }

  override render() {
    return null;
  }
}
