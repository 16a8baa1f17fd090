<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M22.5,8.4 Q24,7.55 25.5,8.4 L36.75,14.9 Q38.25,15.77 38.25,17.5 L38.25,30.5 Q38.25,32.23 36.75,33.1 L25.5,39.6 Q24,40.45 22.5,39.6 L11.25,33.1 Q9.75,32.23 9.75,30.5 L9.75,17.5 Q9.75,15.77 11.25,14.9 Z M18.52,22.98 L21.75,26.2 L29.48,18.48 A1.8,1.8 0 0 1 32.02,21.02 L23.02,30.02 A1.8,1.8 0 0 1 20.48,30.02 L15.98,25.52 A1.8,1.8 0 0 1 18.52,22.98 Z" />
    </group>
</vector>
