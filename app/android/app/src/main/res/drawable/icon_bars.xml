<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="48" android:viewportHeight="48">
    <group android:translateX="8" android:translateY="8">
        <path android:fillColor="#000000" android:pathData="M7 9h3v14H7zm5 0h1.5v14H12zm3.5 0h3v14h-3zm4.5 0h1.5v14H20zm3 0h2v14h-2z" />
    </group>
</vector>
