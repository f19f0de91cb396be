// The topics that mount the whole app. They share a test file, as Jest loads the app anew for each one.
import './app/screens';
import './app/controls';
import './app/launch';
import './app/faults';
